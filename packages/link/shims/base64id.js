// An id lets an HTTP client come back to its session. The link has no such clients, so ids only
// have to differ.
let count = 0;

exports.base64id = { generateId: () => `id${count++}` };
