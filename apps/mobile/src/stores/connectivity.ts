import { create } from 'zustand';

/** NetInfo or a failed call sets "offline". Only a reply from our server sets "online". */
export const useConnectivity = create<{ online: boolean }>(() => ({ online: true }));

export function setOnline(online: boolean): void {
  useConnectivity.setState({ online });
}

export function useOnline(): boolean {
  return useConnectivity((state) => state.online);
}
