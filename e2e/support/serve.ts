import { serveWorkbench } from '../../dev/browser/serveWorkbench';

export default async function serve() {
  const { url, close } = await serveWorkbench('development');
  process.env.WORKBENCH_URL = url;
  return close;
}
