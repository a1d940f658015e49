export type AccountRoutes = {
  SignIn: undefined;
  CreateAccount: undefined;
  CreateWorkspace: undefined;
};
