// A phone draws its frames on a thread of their own, so React's slices need no ordering.
export {};
