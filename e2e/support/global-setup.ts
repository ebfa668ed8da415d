import { startPreviewServer } from './preview-server';

/** Serves the preview for all workers, which inherit `PREVIEW_URL`. Returns the teardown. */
export default async function setUpPreview(): Promise<() => void> {
  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
