import { setTorch } from '@/device/torch';

export const FASTEST_STROBE_HZ = 10;

/** Lights the torch, steadily at 0 Hz, until the returned function is called. */
export function shine(strobeHz: number, onError: (error: unknown) => void): () => void {
  let lit = false;
  function flip(): void {
    lit = !lit;
    setTorch(lit).catch(onError);
  }
  flip();
  const timer = strobeHz > 0 ? setInterval(flip, 500 / strobeHz) : undefined;
  return () => {
    clearInterval(timer);
    void setTorch(false);
  };
}
