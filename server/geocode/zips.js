import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { LRUCache } from 'lru-cache';

const PRINTER = path.join(import.meta.dirname, 'print-zips.js');
const UNKNOWN = { centre: null, town: null };

let table;
let loading;

// Importing the ZIP packages takes about 150 MB for good, so a process that then exits does it. Its table is 3 MB.
async function readTable() {
  const options = { encoding: 'buffer', maxBuffer: Infinity };
  table = (await promisify(execFile)(process.execPath, [PRINTER], options)).stdout;
}

/** Must have finished before any ZIP is looked up. */
export const loadZips = () => (loading ??= readTable());

function lookUp(zip) {
  const at = table.indexOf(`${zip}{`);
  return at < 0 ? UNKNOWN : JSON.parse(table.subarray(at + zip.length, table.indexOf('\n', at)));
}

const places = new LRUCache({ max: 5000, memoMethod: lookUp });

/** `{lat, lng}`, or null. */
export const zipCentre = (zip) => places.memo(zip).centre;

/** Such as `Austin, TX`, or null. */
export const zipTown = (zip) => places.memo(zip).town;
