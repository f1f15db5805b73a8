export const employeeMessages = {};
