import { z } from 'zod';
import { parseContact } from '../contact.js';
import { parseJoinCode } from '../join-code.js';
import { LIMITS, line, name, parsedBy } from './common.js';

const contact = parsedBy((typed) => parseContact(typed).value);
const code = line(20).overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''));

export const codeRequest = z.object({ contact });
export const contactProof = z.object({ contact, code });
export const codeCheck = contactProof.extend({ name: name.optional() });
export const newName = z.object({ name });
export const joinRequest = z.object({ code: line(LIMITS.address).overwrite(parseJoinCode) });

export const joinParams = z.object({ joinCode: joinRequest.shape.code });
