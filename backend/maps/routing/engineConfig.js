import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';

/** The rider pays by the kilometre, so distance outweighs time. docs/map.md has the effect. */
export const COSTING = {
  costing: 'auto',
  costing_options: {
    auto: {
      use_distance: 0.93,
      use_living_streets: 0.5,
      // In seconds, which that same weighting shrinks. They keep routes off yards and car parks.
      service_penalty: 1500,
      destination_only_penalty: 7200,
      // A private gate is passed only to reach what lies behind it.
      private_access_penalty: 43_200,
    },
  },
};

/** How far from a fix the carriageway may lie that runs the way the car is heading. */
export const OTHER_CARRIAGEWAY_METRES = 20;

// Valhalla reserves room for millions of search steps in each thread unless told otherwise.
const RESERVED_STEPS = 50_000;

/** Valhalla refuses to start without these, though Tyari uses none of the services they limit. */
const UNUSED_LIMITS = {
  pedestrian: {
    max_distance: 0,
    max_locations: 0,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
    min_multimodal_walking_distance: 0,
    max_multimodal_walking_distance: 0,
  },
  isochrone: {
    max_contours: 0,
    max_time_contour: 0,
    max_distance: 0,
    max_locations: 0,
    max_distance_contour: 0,
  },
  trace: {
    max_distance: 0,
    max_gps_accuracy: 0,
    max_search_radius: 0,
    max_shape: 0,
    max_alternates: 0,
    max_alternates_shape: 0,
  },
  skadi: { max_shape: 0, min_resample: 0 },
  max_exclude_locations: 0,
  max_exclude_polygons_length: 0,
  max_timedep_distance: 0,
  max_alternates: 0,
};

export const serviceConfig = (graphFile) => ({
  logging: { type: '' },
  // The graph is mapped into memory, so the cache holds only a handle for each tile.
  mjolnir: { tile_extract: graphFile, use_simple_mem_cache: true, max_cache_size: 10_000_000 },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets'],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: FARTHEST_FROM_ROAD_METRES,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    max_reserved_labels_count_astar: RESERVED_STEPS,
    max_reserved_labels_count_bidir_astar: RESERVED_STEPS,
    max_reserved_labels_count_dijkstras: RESERVED_STEPS,
    // One search outward from each pickup or from each car, whichever are fewer.
    source_to_target_algorithm: 'timedistancematrix',
  },
  meili: { default: { breakage_distance: 2000 } },
  service_limits: {
    auto: {
      max_distance: 1_000_000,
      max_locations: 2,
      max_matrix_distance: 1_000_000,
      max_matrix_location_pairs: 1_000_000,
    },
    max_reachability: 50,
    max_radius: OTHER_CARRIAGEWAY_METRES,
    ...UNUSED_LIMITS,
  },
});
