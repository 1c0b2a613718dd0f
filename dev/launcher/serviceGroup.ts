interface Service {
  /** Resolves when the service's process ends. */
  exited?: Promise<void>;
  stop: () => Promise<void>;
}

/** Ties the lifetimes of services together: when one exits by itself, `signal` aborts with an error. */
export function createServiceGroup() {
  const failureController = new AbortController();
  const services: Service[] = [];

  return {
    signal: failureController.signal,

    addService(description: string, service: Service): void {
      services.push(service);
      void service.exited?.then(() =>
        failureController.abort(new Error(`${description} exited unexpectedly.`)),
      );
    },

    /** Waits for every service, even when one of them fails to stop. */
    async stopServices(): Promise<void> {
      const stops = services.map((service) => service.stop());
      await Promise.allSettled(stops);
      await Promise.all(stops);
    },
  };
}

export type ServiceGroup = ReturnType<typeof createServiceGroup>;
