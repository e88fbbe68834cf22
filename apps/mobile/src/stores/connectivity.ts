import { create } from 'zustand';

/** The latest word wins: the system can only say "offline", and only our server's answer says "online". */
export const useConnectivity = create<{ online: boolean }>(() => ({ online: true }));

export function setOnline(online: boolean): void {
  useConnectivity.setState({ online });
}

export function useOnline(): boolean {
  return useConnectivity((state) => state.online);
}
