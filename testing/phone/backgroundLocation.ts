export const backgroundLocationApi = {};
