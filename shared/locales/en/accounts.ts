export default {
  texts: {},
  refusals: {
    email_taken: "This e-mail already has an account. Sign in instead.",
    wrong_sign_in: "The e-mail or password is wrong.",
    wrong_password: "This is not your password.",
    too_many_attempts: "Too many wrong attempts. Try again in {{minutes, duration}}.",
  },
  notices: {},
};
