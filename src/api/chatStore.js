import { skipToken } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { catchUp, EMPTY_HISTORY, hasGap, merge, mergePage } from '@/src/utils/chatHistory';
import { haptics } from '@/src/utils/haptics';
import { serverClock } from '@/src/utils/serverClock';

import { chatApi } from './chat';
import { queryKeys } from './queryKeys';
import { socket, SOCKET_OPENED } from './socket';

const EMPTY_DRAFT = { text: '', refusal: null };

/** Refusals that only a change of wording can cure. */
const ABOUT_THE_WORDS = ['contact_details', 'empty', 'too_long'];

/**
 * One chat's history, outbox and draft, as query options, and the actions on them. Living in the
 * query cache, they outlast the screen, go at sign-out and are never written to the device.
 */
export function createChatStore(queryClient, matchId) {
  const part = (name, options) => ({ queryKey: ['chat', matchId, name], ...options });
  const typed = (name, initialData) =>
    part(name, { initialData, queryFn: skipToken, gcTime: Infinity });

  const history = part('history', { initialData: EMPTY_HISTORY, queryFn: fetchHistory });
  const outbox = typed('outbox', []);
  const draft = typed('draft', EMPTY_DRAFT);

  const read = ({ queryKey }) => queryClient.getQueryData(queryKey);
  // A reply that comes after sign-out finds nothing, and must leave nothing.
  const change = ({ queryKey }, update) =>
    queryClient.setQueryData(queryKey, (current) => current && update(current));

  /** A refusal means that the match or the membership is no longer as shown. */
  function recheckAccess() {
    queryClient.invalidateQueries({ queryKey: queryKeys.me });
    queryClient.invalidateQueries({ queryKey: queryKeys.match(matchId) });
  }

  const fetchPage = (params) =>
    chatApi.page(matchId, params).catch((error) => {
      if (error.status === 403) recheckAccess();
      throw error;
    });

  async function fetchHistory() {
    await catchUp(read(history), fetchPage, (update) => change(history, update));
    return read(history);
  }

  async function fetchEarlier() {
    const page = await fetchPage({ before: read(history).firstSeq });
    change(history, (current) => mergePage(current, page));
  }

  function receive(news) {
    const merged = change(history, (current) => merge(current, news));
    if (merged && hasGap(merged)) queryClient.invalidateQueries({ queryKey: history.queryKey });
  }

  const mark = ({ clientId }, state) =>
    change(outbox, (all) =>
      all.map((one) => (one.clientId === clientId ? { ...one, ...state } : one)),
    );

  const discard = ({ clientId }) =>
    change(outbox, (all) => all.filter((one) => one.clientId !== clientId));

  function settle(message, { event, data }) {
    if (event === 'ok') {
      receive({ messages: [data.message] });
      discard(message);
      return;
    }

    haptics.error();
    if (ABOUT_THE_WORDS.includes(data.code)) {
      discard(message);
      change(draft, ({ text }) => ({
        text: text ? `${message.body}\n${text}` : message.body,
        refusal: data.reason,
      }));
    } else {
      mark(message, { delivery: 'failed', refusal: data.reason });
      recheckAccess();
    }
  }

  // Oldest first and ahead of anything newer, because the server stores them as they come.
  function resendOnceConnected() {
    const stop = socket.subscribe(SOCKET_OPENED, () => {
      stop();
      read(outbox)
        ?.filter(({ delivery, refusal }) => delivery === 'failed' && !refusal)
        .forEach(deliver);
    });
  }

  /** Safe to repeat: the server stores each client id once. */
  function deliver(message) {
    mark(message, { delivery: 'sending', refusal: null });
    chatApi.send(matchId, message).then(
      (reply) => settle(message, reply),
      () => {
        mark(message, { delivery: 'failed' });
        resendOnceConnected();
      },
    );
  }

  function sendDraft() {
    const body = read(draft).text.trim();
    // A double tap comes before the button is drawn disabled.
    if (!body) return;
    const createdAt = new Date(serverClock.now()).toISOString();
    const message = { clientId: randomUUID(), body, createdAt };
    change(draft, () => EMPTY_DRAFT);
    change(outbox, (all) => [...all, message]);
    deliver(message);
  }

  const type = (text) => change(draft, () => ({ text, refusal: null }));

  return { history, outbox, draft, fetchEarlier, receive, type, sendDraft, deliver, discard };
}
