export async function refreshPicksShowing(_ctx, _userId) {}

export async function erasePickHistory(_ctx, _userId) {}
