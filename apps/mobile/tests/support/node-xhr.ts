import { JSDOM, VirtualConsole } from 'jsdom';

// Axios uses XMLHttpRequest, as it does on a phone, if this module is imported before it.
const { window } = new JSDOM('', { url: 'http://localhost', virtualConsole: new VirtualConsole() });
globalThis.XMLHttpRequest = window.XMLHttpRequest;
