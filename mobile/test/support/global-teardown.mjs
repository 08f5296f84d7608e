export default async function stopApiServer() {
  await globalThis.apiServer.stopServer();
}
