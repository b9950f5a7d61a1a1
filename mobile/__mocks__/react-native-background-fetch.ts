const STATUS_AVAILABLE = 2;

export default {
  STATUS_AVAILABLE,
  status: async () => STATUS_AVAILABLE,
  configure: async () => STATUS_AVAILABLE,
  stop: async () => true,
};
