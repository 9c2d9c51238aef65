// moment-timezone's entry point without the data of every zone.
declare module 'moment-timezone/moment-timezone' {
  import type { MomentZone } from 'moment-timezone';
  import type withData from 'moment-timezone';

  const moment: typeof withData & {
    tz: { Zone: new (packed: string) => MomentZone };
  };
  export default moment;
}
