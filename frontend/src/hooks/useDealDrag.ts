import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../contexts/ServicesContext';
import type { Deal, Stage } from '../services/generated/api';
import { mirrorOffset } from '../styles/direction';
import { useMoveDeal } from './useMoveDeal';

export const DROP_BAR_HEIGHT = 84;
const EDGE_WIDTH = 44;
const EDGE_SCROLL_INTERVAL_MS = 650;

export interface Point {
  x: number;
  y: number;
}

export interface DragHandlers {
  /** `point` is the touch's position in the window, and `touchOffset` its position in the card. */
  onLift(deal: Deal, point: Point, touchOffset: Point): void;
  onMove(point: Point): void;
  /** Without `point`, the gesture was cancelled. */
  onDrop(deal: Deal, point?: Point): void;
}

interface BoardGeometry {
  stages: Stage[];
  /** `x` is measured from the window's start edge. */
  getStageAt(x: number): Stage | undefined;
  scrollByColumns(columnCount: number): void;
}

/** Tracks a lifted card: its position, the stage under the finger, and scrolling at the edges. */
export function useDealDrag({ stages, getStageAt, scrollByColumns }: BoardGeometry) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const { moveDeal, lostReasonSheet } = useMoveDeal();
  const [lifted, setLifted] = useState<{ deal: Deal; touchOffset: Point }>();
  const [targetId, setTargetId] = useState<string>();
  const [edgeDirection, setEdgeDirection] = useState(0);
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const scrollColumns = useRef(scrollByColumns);

  useEffect(() => {
    scrollColumns.current = scrollByColumns;
  });
  useEffect(() => {
    if (edgeDirection === 0) return undefined;
    const timer = setInterval(() => scrollColumns.current(edgeDirection), EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [edgeDirection]);

  const isOverDropBar = ({ y }: Point) => y > height - insets.bottom - DROP_BAR_HEIGHT;

  function findTarget(point: Point): Stage | undefined {
    const x = mirrorOffset(point.x, width);
    if (!isOverDropBar(point)) return getStageAt(x);
    return stages.find(({ kind }) => kind === (x < width / 2 ? 'lost' : 'won'));
  }

  const currentHandlers: DragHandlers = {
    onLift(deal, point, touchOffset) {
      position.set(point);
      setLifted({ deal, touchOffset });
      haptics.playImpact();
    },
    onMove(point) {
      position.set(point);
      setTargetId(findTarget(point)?.id);
      const x = mirrorOffset(point.x, width);
      const direction = Number(x > width - EDGE_WIDTH) - Number(x < EDGE_WIDTH);
      setEdgeDirection(isOverDropBar(point) ? 0 : direction);
    },
    onDrop(deal, point) {
      const stage = point && findTarget(point);
      setLifted(undefined);
      setTargetId(undefined);
      setEdgeDirection(0);
      if (stage) moveDeal(deal, stage);
    },
  };
  const latestHandlers = useRef(currentHandlers);
  useEffect(() => {
    latestHandlers.current = currentHandlers;
  });
  // Every card receives this object, and would render again if it changed.
  const handlers = useMemo<DragHandlers>(
    () => ({
      onLift: (...args) => latestHandlers.current.onLift(...args),
      onMove: (point) => latestHandlers.current.onMove(point),
      onDrop: (...args) => latestHandlers.current.onDrop(...args),
    }),
    [],
  );

  return {
    lifted,
    position,
    handlers,
    lostReasonSheet,
    target: stages.find(({ id }) => id === targetId),
    /** Finds the target again after the board has scrolled under a resting finger. */
    updateTarget: () => lifted && setTargetId(findTarget(position.get())?.id),
  };
}
