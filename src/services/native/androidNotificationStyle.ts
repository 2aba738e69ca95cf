import {lightColors} from '../../theme/tokens';

/** The name of a drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON = 'ic_notification';
export const NOTIFICATION_COLOR = lightColors.accent;
