import type { Spring } from './measureLayout';

export function getSpringLength(spring: Spring, stretch: number): number {
    return Math.max(spring.minimum, spring.ideal * stretch);
}

export function sumSpringLengths(springs: readonly Spring[], stretch: number): number {
    let length = 0;
    for (const spring of springs) {
        length += getSpringLength(spring, stretch);
    }
    return length;
}

/** The stretch at which the springs add up to `length`, or one that leaves all at their minimum if that is longer. */
export function solveStretch(springs: readonly Spring[], length: number): number {
    let stretch = Infinity;
    // Each round takes out the springs that are held at their minimum, which can only lower the stretch.
    for (;;) {
        let rigidLength = 0;
        let elasticLength = 0;
        for (const { ideal, minimum } of springs) {
            if (ideal * stretch > minimum) {
                elasticLength += ideal;
            } else {
                rigidLength += minimum;
            }
        }
        const nextStretch = elasticLength > 0 ? (length - rigidLength) / elasticLength : 0;
        if (nextStretch >= stretch || elasticLength === 0) {
            return Math.min(stretch, nextStretch);
        }
        stretch = nextStretch;
    }
}
