// The share link: the payload as one deflated file in a zip archive, base64url-encoded.
import JSZip from 'jszip';

import { parseJson } from '@/lib/rules/json';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import type { Game } from '@/lib/rules/types';

import { LINK_PREFIX } from './linkText';
import { createGameFromPayload, createPayload, payloadSchema } from './payload';

/** jszip cannot bound its output, so the input is bounded instead. */
const MAX_LINK_LENGTH = 2000;
const PAYLOAD_FILE_NAME = 'g';
/** A constant date gives the same link for the same game. */
const PAYLOAD_FILE_DATE = new Date(Date.UTC(2000, 0, 1));

export async function encodeShareLink(game: Game, getLabel: LabelLookup): Promise<string> {
  const payloadText = JSON.stringify(createPayload(game, getLabel));
  const base64 = await new JSZip()
    .file(PAYLOAD_FILE_NAME, payloadText, { date: PAYLOAD_FILE_DATE })
    .generateAsync({ type: 'base64', compression: 'DEFLATE', compressionOptions: { level: 9 } });
  return LINK_PREFIX + base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function readPayloadText(fragment: string): Promise<string | null> {
  const paddedLength = Math.ceil(fragment.length / 4) * 4;
  const base64 = fragment.replaceAll('-', '+').replaceAll('_', '/').padEnd(paddedLength, '=');
  try {
    // Without checkCRC32, a corrupted link can inflate to valid JSON with different scores.
    const archive = await JSZip.loadAsync(base64, { base64: true, checkCRC32: true });
    return (await archive.file(PAYLOAD_FILE_NAME)?.async('string')) ?? null;
  } catch {
    return null;
  }
}

/** Resolves to null when `fragment` is corrupted, inconsistent or of an unknown version. */
export async function decodeLinkFragment(
  fragment: string,
  createId: () => string,
): Promise<Game | null> {
  if (LINK_PREFIX.length + fragment.length > MAX_LINK_LENGTH) return null;
  const payloadText = await readPayloadText(fragment);
  const payload = payloadText === null ? null : parseJson(payloadText, payloadSchema);
  return payload && createGameFromPayload(payload, createId);
}
