import fc from 'fast-check';

/** A position in a list that is not known until the step runs. */
export const anyPick = fc.nat(11);

export const somePicks = fc.array(anyPick, { minLength: 1, maxLength: 3 });

export const pick = <Item>(items: readonly Item[], at: number) =>
  items.at(at % items.length);

export const pickSome = <Item>(items: readonly Item[], picks: number[]) =>
  items.filter((_, at) => picks.some(each => each % items.length === at));

export interface Choice<Context, Result> {
  label: string;
  make(context: Context): Result | Promise<Result>;
}

/** Declares a kind of step with random arguments, which a failure prints. */
export const choice =
  <Context, Result>() =>
  <Args>(
    name: string,
    args: { [Key in keyof Args]: fc.Arbitrary<Args[Key]> },
    make: (context: Context, args: Args) => Result | Promise<Result>,
  ): fc.Arbitrary<Choice<Context, Result>> =>
    fc.record(args).map(chosen => ({
      label: `${name} ${JSON.stringify(chosen)}`,
      make: context => make(context, chosen as Args),
    }));
