import type { en } from './en';

type WithoutSingularForms<Messages> = {
  [Key in keyof Messages as Exclude<Key, `${string}_one`>]: Messages[Key] extends string
    ? string
    : WithoutSingularForms<Messages[Key]>;
};

/** The keys of an English namespace, less the `_one` plural forms, which Japanese lacks. */
export type Translation<Namespace extends keyof typeof en> = WithoutSingularForms<
  (typeof en)[Namespace]
>;
