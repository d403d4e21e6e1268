import {useLocationStatus} from './useLocation';

/** False without precise permission, with location off, or outside Romania. A late fix is awaited. */
export function useCanMeasure(): boolean {
  const status = useLocationStatus();
  return status === 'ready' || status === 'waiting' || status === 'checking';
}
