export const LeaveRows = () => null;
