import { serveApp } from './serveApp';

export default async function globalSetup() {
  const { url, close } = await serveApp();
  process.env.APP_URL = url;
  return close;
}
