// A browser runs no background tasks.
export {};
