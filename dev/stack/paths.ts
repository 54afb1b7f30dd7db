import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Uploaded photos and other state of the local servers. Git ignores it. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

/** The server's interpreter, relative to ROOT_DIRECTORY. */
export const PYTHON = 'server/.venv/bin/python';
