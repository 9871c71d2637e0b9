import { useEffect } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { followView, isSameView, type ViewTransform } from "../domain/view-transform";
import type { Viewport } from "../store/viewport";

/** While `isLinked` is true, the user's pan or zoom of either viewport also moves the other. */
export function useLinkedViewports(first: Viewport, second: Viewport, isLinked: boolean): void {
  const firstTransform = first.liveTransform;
  const secondTransform = second.liveTransform;
  const isFirstMovedByUser = first.isMovedByUser;
  const isSecondMovedByUser = second.isMovedByUser;
  const previousTransforms = useSharedValue<[ViewTransform, ViewTransform] | null>(null);

  useAnimatedReaction(
    () => [firstTransform.get(), secondTransform.get()] as const,
    ([firstView, secondView]) => {
      const previous = isLinked ? previousTransforms.get() : null;
      if (previous && isFirstMovedByUser.get() && !isSameView(firstView, previous[0])) {
        secondTransform.set(followView(previous[1], previous[0], firstView));
      } else if (previous && isSecondMovedByUser.get() && !isSameView(secondView, previous[1])) {
        firstTransform.set(followView(previous[0], previous[1], secondView));
      }
      previousTransforms.set(isLinked ? [firstTransform.get(), secondTransform.get()] : null);
    },
  );

  useEffect(() => {
    if (!isLinked) return undefined;
    let isFollowing = false;
    function subscribeFollower(leader: Viewport, follower: Viewport): () => void {
      return leader.settledView.subscribe((view, previousView) => {
        const followerView = follower.settledView.getState();
        if (isFollowing || !leader.isMovedByUser.get() || !view || !previousView || !followerView) return;
        isFollowing = true;
        follower.endNavigation(followView(followerView.transform, previousView.transform, view.transform));
        isFollowing = false;
      });
    }
    const unsubscribers = [subscribeFollower(first, second), subscribeFollower(second, first)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [first, second, isLinked]);
}
