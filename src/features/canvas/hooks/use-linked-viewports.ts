import { useEffect } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { followView, isSameView, type ViewTransform } from "../domain/view-transform";
import type { Viewport } from "../store/viewport";

/** While `isEnabled` is true, a pan or zoom of either viewport moves the other in the same way on screen. */
export function useLinkedViewports(first: Viewport, second: Viewport, isEnabled: boolean): void {
  // The first layout of each viewport fits its own image, and must not move the other.
  const hasFirstLayout = useStore(first.settledView, (view) => view !== null);
  const hasSecondLayout = useStore(second.settledView, (view) => view !== null);
  const isLinked = isEnabled && hasFirstLayout && hasSecondLayout;
  const firstTransform = first.liveTransform;
  const secondTransform = second.liveTransform;
  const previousTransforms = useSharedValue<[ViewTransform, ViewTransform] | null>(null);

  useAnimatedReaction(
    () => [firstTransform.get(), secondTransform.get()] as const,
    ([firstView, secondView]) => {
      const previous = isLinked ? previousTransforms.get() : null;
      if (previous && !isSameView(firstView, previous[0])) {
        secondTransform.set(followView(previous[1], previous[0], firstView));
      } else if (previous && !isSameView(secondView, previous[1])) {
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
        if (isFollowing || !view || !previousView || !followerView) return;
        isFollowing = true;
        follower.endNavigation(followView(followerView.transform, previousView.transform, view.transform));
        isFollowing = false;
      });
    }
    const unsubscribers = [subscribeFollower(first, second), subscribeFollower(second, first)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [first, second, isLinked]);
}
