export const DEMO_PASSWORD = 'five-rising-lines';

export const DEMO_USERS = {
    director: { displayName: 'Director', email: 'director@example.com' },
    accompanist: { displayName: 'Accompanist', email: 'accompanist@example.com' },
    student: { displayName: 'Student', email: 'student@example.com' },
} as const;
