/** Marks a question that a member has already answered if their typed favourite is for this hobby. */
export const asksFavourite = (template) => ({ template, asksFavourite: true });
