import { useEffect } from 'react';

/** While it is mounted, the browser asks before the page is reloaded or closed. */
export default function UnloadWarning() {
  useEffect(() => {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, []);
  return null;
}
