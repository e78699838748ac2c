module.exports = async function stopServer() {
  globalThis.demoServer.kill();
};
