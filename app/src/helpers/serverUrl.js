const ADDRESS = /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/i;

/** A server's origin from what was typed or pasted: a bare host, or any link into the app. Else null. */
export function serverUrlOf(typed) {
  const [, scheme = 'https://', name, port = ''] = ADDRESS.exec(typed.trim()) ?? [];
  return name ? `${scheme}${name}${port}`.toLowerCase() : null;
}
