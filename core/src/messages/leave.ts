export const leaveMessages = {};
