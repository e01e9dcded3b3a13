import { render, screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization', () => ({ useCalendars: jest.fn() }));

test.each([
    [true, '19:05'],
    [false, '7:05 PM'],
])('with uses24hourClock=%s labels the time %s on Android and leaves it to iOS', (uses24hourClock, expectedText) => {
    jest.mocked(useCalendars).mockReturnValue([
        { uses24hourClock, calendar: null, firstWeekday: null, timeZone: null },
    ]);
    const value = new Date(2027, 0, 11, 19, 5);
    render(<NativeDateTimePicker mode="time" value={value} accessibilityLabel="Time" onChange={jest.fn()} />);
    expect(screen.queryAllByText(expectedText)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});
