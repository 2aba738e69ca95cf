import type {PermissionStatus} from 'react-native-permissions';

/**
 * Android reports `blocked` only as the result of a request, and a later check says `denied`.
 * The resolver remembers the block, so that the app offers Settings and not a prompt that never shows.
 */
export function createPermissionResolver() {
  let isBlocked = false;
  return {
    resolveStatus(
      status: PermissionStatus,
    ): 'granted' | 'requestable' | 'blocked' {
      if (status === 'granted' || status === 'limited') {
        isBlocked = false;
        return 'granted';
      }
      isBlocked ||= status !== 'denied';
      return isBlocked ? 'blocked' : 'requestable';
    },
    /** Call when opening Settings, where the user can allow the prompt again. */
    clearBlock(): void {
      isBlocked = false;
    },
  };
}
