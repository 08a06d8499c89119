/**
 * The device's push service. An entry point may hand one to `Root`.
 *
 * @typedef {object} Notifier
 * @property {() => Promise<boolean>} requestPermission Shows the system's prompt, if it still can.
 * @property {() => Promise<string | null>} getToken This device's address for pushes, or null
 *   without permission. It never prompts.
 * @property {(handler: (notice: Notice) => void) => () => void} onReceive Reports each push that
 *   reaches the open app, until the function that it returns is called.
 *
 * @typedef {object} Notice
 * @property {string} id
 * @property {string} kind
 * @property {string} title
 * @property {string} body
 * @property {string | null} matchId
 * @property {string} createdAt
 */

export {};
