/** The screens under More, Admin. */
export type AdminParamList = {
  Admin: undefined;
};
