import mitt from "mitt";

const events = mitt();

// The tab is open whenever anything plays, so its screens show the notices.
export const notices = {
  post: async (notice) => events.emit("post", notice),

  onPost(listener) {
    events.on("post", listener);
    return () => events.off("post", listener);
  },

  areAllowed: async () => true,
  askPermission: async () => {},
};
