// Import this first. Redux Toolkit selects its build at import, and its development build scans the state at each tap.
Object.assign(process.env, { NODE_ENV: 'production' });
