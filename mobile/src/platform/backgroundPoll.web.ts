// A closed tab runs nothing, and a hidden one keeps its socket.
import type { backgroundPoll as phonePoll } from './backgroundPoll';

export const backgroundPoll: typeof phonePoll = {
  registerHeadless() {},
  async start() {},
  async stop() {},
  isAllowed: async () => true,
};
