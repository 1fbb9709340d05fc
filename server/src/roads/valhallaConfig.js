import { MAX_PLAN_STOPS } from '@dalguji/core/routing/limits.js';

const MAX_POINTS = MAX_PLAN_STOPS + 2;
const MEGABYTE = 1024 * 1024;

/**
 * Valhalla's settings, for building the graph in `graphDir` and for routing on it.
 * It refuses to start without those of services that are not used here.
 */
export const valhallaConfig = (graphDir, matrixAlgorithm = 'costmatrix') => ({
  logging: { type: '' },
  mjolnir: {
    tile_dir: graphDir,
    max_cache_size: 128 * MEGABYTE,
    include_bicycle: false,
    include_pedestrian: false,
  },
  loki: {
    actions: ['locate', 'route', 'sources_to_targets'],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      // Without a cutoff, a stop outside the map snaps to a road miles away.
      search_cutoff: 500,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {
    source_to_target_algorithm: matrixAlgorithm,
    costmatrix: { allow_second_pass: true },
  },
  meili: {
    mode: 'auto',
    customizable: [],
    default: {
      sigma_z: 4.07,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2000,
      interpolation_distance: 10,
      search_radius: 50,
      turn_penalty_factor: 0,
    },
    grid: { size: 500, cache_size: 100240 },
  },
  service_limits: {
    auto: {
      max_distance: 5_000_000,
      max_locations: MAX_POINTS,
      max_matrix_distance: 1_000_000,
      max_matrix_location_pairs: MAX_POINTS ** 2,
    },
    pedestrian: {
      max_distance: 0,
      max_locations: 0,
      max_matrix_distance: 0,
      max_matrix_location_pairs: 0,
      min_multimodal_walking_distance: 0,
      max_multimodal_walking_distance: 0,
    },
    skadi: { max_shape: 0, min_resample: 0 },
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
    max_exclude_locations: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 0,
    max_alternates: 0,
    max_exclude_polygons_length: 0,
  },
});
