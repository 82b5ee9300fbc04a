export default {
  texts: {},
  refusals: {},
  notices: {},
};
