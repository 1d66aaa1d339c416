import { Dimensions } from 'react-native';

export { Timeline, type TimelineEventProps } from 'react-native-calendars';

/**
 * The window width that the library lays out for. It reads the width once, when it is evaluated,
 * so import it only through this module.
 */
export const LIBRARY_WINDOW_WIDTH = Dimensions.get('window').width;
