import { registerRootComponent } from "expo";
import { createElement } from "react";
import { runtime } from "./runtime";

runtime.device.service.registerTask(runtime.engine.serviceTask);

function Root() {
  // Required here, so that a start by alarm loads no screen.
  return createElement(require("./App").default, { runtime });
}

registerRootComponent(Root);
