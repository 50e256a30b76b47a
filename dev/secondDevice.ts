/** `localhost` and `127.0.0.1` are two origins with separate storage, and therefore two devices. */
export function openSecondDevice(path = '/'): void {
  const url = new URL(path, location.href);
  url.hostname = location.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  window.open(url, url.hostname, 'width=390,height=844');
}
