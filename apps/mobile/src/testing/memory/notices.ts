/** What was shown, oldest first. */
export const notices = [];

export const notify = (message, action?) => void notices.push({ message, action });
export const notifyError = (error) => notify(error.message);
export const offerUndo = (message, run) => notify(message, { label: 'Undo', run });
export const attempt = (work) => void (async () => work())().catch(notifyError);
