/** Why a value could not be fetched. Only the device decides `offline`. */
export type FailureKind =
  'offline' | 'timeout' | 'busy' | 'notFound' | 'unavailable' | 'unreadable';
