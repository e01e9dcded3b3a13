import { parseApiUrl } from './apiUrl';

test('removes a trailing slash', () => {
    expect(parseApiUrl('https://rastrum.example.com/', false)).toBe('https://rastrum.example.com');
});

test('accepts plain HTTP in development', () => {
    expect(parseApiUrl('http://127.0.0.1:8080', true)).toBe('http://127.0.0.1:8080');
});

test('refuses plain HTTP in a release build', () => {
    expect(() => parseApiUrl('http://rastrum.example.com', false)).toThrow('must start with https://');
});

test('names the variable when it is missing', () => {
    expect(() => parseApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL');
});
