import { readFile } from 'node:fs/promises';
import type { BundleRepository } from '../../repositories/types.js';
import { parseBundle } from './parseBundle.js';

export interface PublishResult {
  version: number;
  /** False when the same or a higher version is already published. */
  isPublished: boolean;
}

export async function publishBundleFile(
  bundles: BundleRepository,
  file: string | URL,
): Promise<PublishResult> {
  const bundle = parseBundle(await readFile(file));
  const isPublished = await bundles.saveIfNewer(
    bundle.version,
    JSON.stringify(bundle),
  );
  return { version: bundle.version, isPublished };
}
