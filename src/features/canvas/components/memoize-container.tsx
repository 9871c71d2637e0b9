import { createContext, memo, useContext, type FunctionComponent, type ReactNode } from "react";

/**
 * Like `memo`, for a container whose children change on every move of a drag. The children reach their
 * position through a context, so the container's own views render only when its other props change.
 */
export function memoizeContainer<Props extends { children: ReactNode }>(
  Container: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const ChildrenContext = createContext<ReactNode>(null);
  const MemoizedContainer = memo(Container);
  const ChildrenOutlet = (): ReactNode => useContext(ChildrenContext);
  const outlet = <ChildrenOutlet />;

  return function ChildrenProvider(props) {
    return (
      <ChildrenContext value={props.children}>
        <MemoizedContainer {...props}>{outlet}</MemoizedContainer>
      </ChildrenContext>
    );
  };
}
