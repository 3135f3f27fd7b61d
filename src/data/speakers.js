export const SPEAKERS = ['Dhritarashtra', 'Sanjaya', 'Arjuna', 'Krishna'];
