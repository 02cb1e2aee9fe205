import { z } from 'zod';
import { parseContact } from '../contact.js';
import { line, name, parsedBy } from './common.js';

const contact = parsedBy((typed) => parseContact(typed).value);

export const codeRequest = z.object({ contact });
export const codeCheck = z.object({ contact, code: line(20), name: name.optional() });
export const newName = z.object({ name });
export const joinRequest = z.object({ code: line(40) });
