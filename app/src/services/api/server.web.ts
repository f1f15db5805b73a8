export const canChooseServer = false;

export const serverAddress = () => window.location.origin;

export async function loadServerAddress() {}

export async function chooseServer() {}
