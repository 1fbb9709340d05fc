export const OWNER = ['owner'];
export const OFFICE = ['owner', 'office'];
export const EVERYONE = ['owner', 'office', 'driver'];
